import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import Card from './Card';
import Divider from './Divider';

export default function SettingGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.card },
});
