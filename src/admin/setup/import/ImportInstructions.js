import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../api/contract';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Divider from '../../../components/Divider';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useDocumentAction } from '../common/useDocumentAction';
import { buildCsvTemplate, IMPORT_COLUMNS } from './csvTemplates';

const LIMIT_VALUES = {
  maxRows: LIMITS.importMaxRows,
  maxMegabytes: LIMITS.importMaxMegabytes,
};

export default function ImportInstructions({ resource }) {
  const { t } = useTranslation();
  const shareAction = useDocumentAction(
    (documents) =>
      documents.shareTextFile({
        fileName: `wardwell-${resource}-template.csv`,
        mimeType: 'text/csv',
        text: buildCsvTemplate(resource),
      }),
    t('setup:import.templateFailed'),
  );

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.introduction}>
          <Text variant="cardTitle" role="heading">
            {t('setup:import.prepareTitle')}
          </Text>
          <Text variant="bodySmall">{t(`setup:import.${resource}.prepareMessage`)}</Text>
        </View>
        <Divider />
        {IMPORT_COLUMNS[resource].map((column) => (
          <View key={column} accessible style={styles.column}>
            <View style={styles.columnName}>
              <Chip label={column} />
            </View>
            <Text variant="bodySmall" style={styles.columnDescription}>
              {t(`setup:import.${resource}.columns.${column}`)}
            </Text>
          </View>
        ))}
        <Button
          compact
          variant="tonal"
          icon="share-outline"
          label={t('setup:import.shareTemplate')}
          loading={shareAction.isRunning}
          onPress={shareAction.runAction}
        />
      </Card>
      <Notice
        icon="shield-checkmark"
        title={t('setup:import.previewFirst')}
        message={t(`setup:import.${resource}.matchMessage`)}
      />
      <Text variant="meta" align="center">
        {t('setup:import.limits', LIMIT_VALUES)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  introduction: { gap: spacing.xs },
  column: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  columnName: { minWidth: 100 },
  columnDescription: { flexGrow: 1, flexBasis: 130, paddingTop: 3 },
});
