import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { spacing, tones } from '../../constants/theme';
import { joinDetails } from '../../utils/labels';

const roleIcons = { user: 'person', staff: 'id-card', admin: 'shield-checkmark' };

export default function AccountIdentity({ account }) {
  const { t } = useTranslation();

  return (
    <View style={styles.identity}>
      <Avatar name={account.displayName} size={92} />
      <Text variant="headline" role="heading" align="center" style={styles.name}>
        {account.displayName || account.email || t('common:tabs.Profile')}
      </Text>
      <Chip
        icon={roleIcons[account.role]}
        tone={tones.primary}
        label={joinDetails(t(`issue:role.${account.role}`), account.department)}
        style={styles.role}
      />
      {Boolean(account.hospitalName) && (
        <Text variant="meta" align="center">
          {account.hospitalName}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 6, paddingTop: spacing.gutter, paddingBottom: 10 },
  name: { alignSelf: 'stretch' },
  role: { alignSelf: 'center' },
});
