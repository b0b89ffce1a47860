import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionBar from '../../../components/ActionBar';
import BackHeader from '../../../components/BackHeader';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useAccount } from '../../../hooks/useAccount';
import { useAreas } from '../../../hooks/useAreas';
import { formatFloor, joinDetails } from '../../../utils/labels';
import RecordFallbackScreen from '../common/RecordFallbackScreen';
import { useDocumentAction } from '../common/useDocumentAction';
import AreaSign from './AreaSign';
import { getSignContent } from './signContent';
import { buildSignsHtml } from './signHtml';

export default function AreaSignScreen({ route }) {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const query = useAreas();
  const signRef = useRef(null);
  const area = query.items.find(({ id }) => id === route.params.areaId);
  const content = area && getSignContent(t, area, account);

  const shareAction = useDocumentAction(
    (documents) => documents.shareViewImage({ viewRef: signRef, fileName: `${area.name}.png` }),
    t('setup:sign.shareFailed'),
  );
  const printAction = useDocumentAction(async (documents) => {
    const html = await buildSignsHtml([content], { language: i18n.language });
    await documents.printHtml({ html });
  }, t('setup:sign.printFailed'));

  if (!area) {
    return <RecordFallbackScreen title={t('setup:areas.showQr')} query={query} />;
  }
  return (
    <Screen>
      <BackHeader
        title={area.name}
        subtitle={joinDetails(formatFloor(area.floor), t('setup:sign.subtitle'))}
      />
      <ScrollContent>
        <Card style={styles.card}>
          <AreaSign ref={signRef} content={content} />
        </Card>
      </ScrollContent>
      <ActionBar hint={!area.active && t('setup:areas.inactiveMessage')}>
        <Button
          variant="outlined"
          icon="share-outline"
          label={t('setup:sign.share')}
          loading={shareAction.isRunning}
          disabled={!area.active}
          onPress={shareAction.runAction}
        />
        <Button
          icon="print"
          label={t('setup:sign.print')}
          loading={printAction.isRunning}
          disabled={!area.active}
          onPress={printAction.runAction}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6, padding: 0, borderWidth: 0, overflow: 'hidden' },
});
