import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionBar from '../../../components/ActionBar';
import BackHeader from '../../../components/BackHeader';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FieldLabel from '../../../components/form/FieldLabel';
import IconTile from '../../../components/IconTile';
import Notice from '../../../components/Notice';
import QueryFallback from '../../../components/QueryFallback';
import RadioRow from '../../../components/RadioRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StaleDataNotice from '../../../components/StaleDataNotice';
import { spacing, tones } from '../../../constants/theme';
import { useAreas } from '../../../hooks/useAreas';
import { groupAreasByFloor } from '../../../utils/floorGroups';
import PdfProgress from './PdfProgress';
import { useSignsPdf } from './useSignsPdf';

/** Returns the whole hospital, then each floor. The signs of a scope are ordered by floor. */
function listScopes(t, areas) {
  const floorScopes = groupAreasByFloor(areas.filter((area) => area.active)).map((group) => ({
    id: `floor:${group.label}`,
    icon: 'layers',
    label: group.label || t('setup:areas.noFloor'),
    areas: group.areas,
  }));
  const allAreas = floorScopes.flatMap((scope) => scope.areas);
  return [
    { id: 'all', icon: 'business', label: t('setup:print.allAreas'), areas: allAreas },
    ...floorScopes,
  ];
}

export default function PrintSignsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAreas();
  const [scopeId, setScopeId] = useState(null);
  const scopes = useMemo(() => listScopes(t, query.items), [t, query.items]);
  const selectedScope = scopes.find(({ id }) => id === scopeId) ?? scopes[0];
  const signCount = selectedScope.areas.length;
  const { createPdf, isCreating, builtCount } = useSignsPdf(selectedScope);

  function renderContent() {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (signCount === 0) {
      return (
        <EmptyState
          icon="print"
          title={t('setup:print.emptyTitle')}
          message={t('setup:areas.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('setup:areas.add')}
            onPress={() => navigation.navigate('AreaForm')}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <StaleDataNotice query={query} />
        <Notice icon="print" message={t('setup:print.advice')} />
        <View role="radiogroup" aria-label={t('setup:print.scope')} style={styles.scopes}>
          <FieldLabel label={t('setup:print.scope')} />
          {scopes.map((scope) => (
            <RadioRow
              key={scope.id}
              title={scope.label}
              subtitle={t('setup:print.signCount', { count: scope.areas.length })}
              leading={<IconTile icon={scope.icon} tone={tones.primary} size={40} />}
              selected={scope === selectedScope}
              disabled={isCreating}
              onPress={() => setScopeId(scope.id)}
            />
          ))}
        </View>
      </>
    );
  }

  return (
    <Screen>
      <BackHeader title={t('setup:print.title')} subtitle={t('setup:print.subtitle')} />
      <ScrollContent>{renderContent()}</ScrollContent>
      {signCount > 0 && (
        <ActionBar>
          {isCreating && <PdfProgress builtCount={builtCount} signCount={signCount} />}
          <Button
            icon="document-text"
            label={t('setup:print.create', { count: signCount })}
            loading={isCreating}
            onPress={createPdf}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { gap: spacing.sm },
});
