import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isNetworkError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import BackHeader from '../../../components/BackHeader';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SkeletonList from '../../../components/SkeletonList';
import { spacing } from '../../../constants/theme';
import ImportActionBar from './ImportActionBar';
import ImportInstructions from './ImportInstructions';
import ImportPreview from './ImportPreview';
import { useImportFlow } from './useImportFlow';

export default function CsvImportScreen({ route }) {
  const { t } = useTranslation();
  const { resource } = route.params;
  const importFlow = useImportFlow(resource);
  const { fileName, preview, previewError, retryPreview } = importFlow;

  function renderContent() {
    if (preview) {
      return <ImportPreview resource={resource} preview={preview} />;
    }
    if (fileName && !previewError) {
      // The key resets the scroll position, so that an error appears in view.
      return (
        <ScrollContent key="checking">
          <SkeletonList />
        </ScrollContent>
      );
    }
    return (
      <ScrollContent>
        {previewError && (
          <Notice
            announce
            variant="danger"
            message={getErrorMessage(t, previewError)}
            actionLabel={isNetworkError(previewError) && t('common:retry')}
            onAction={retryPreview}
          />
        )}
        <ImportInstructions resource={resource} />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <BackHeader
        title={t(`setup:import.${resource}.title`)}
        subtitle={fileName ?? t('setup:import.subtitle')}
      />
      <OfflineBanner style={styles.offlineBanner} />
      {renderContent()}
      <ImportActionBar importFlow={importFlow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
