import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TabHeader from '../../components/TabHeader';
import { spacing } from '../../constants/theme';
import { useAreas } from '../../hooks/useAreas';
import { useStaff } from '../../hooks/useStaff';
import { joinDetails } from '../../utils/labels';
import AreaList from './areas/AreaList';
import SetupGuide from './guide/SetupGuide';
import { useSetupGuide } from './guide/useSetupGuide';
import { isActiveStaff } from './staff/isActiveStaff';
import StaffList from './staff/StaffList';

function formatAreaCounts(t, areas) {
  const inactiveCount = areas.filter((area) => !area.active).length;
  return joinDetails(
    t('setup:areas.count', { count: areas.length - inactiveCount }),
    inactiveCount > 0 && t('setup:areas.inactiveCount', { count: inactiveCount }),
  );
}

function formatStaffCounts(t, members) {
  const activeStaff = members.filter(isActiveStaff);
  const availableStaff = activeStaff.filter((member) => member.available);
  return joinDetails(
    t('setup:staff.count', { count: activeStaff.length }),
    t('setup:staff.availableCount', { count: availableStaff.length }),
  );
}

const SECTIONS = {
  areas: { List: AreaList, formRoute: 'AreaForm', formatCounts: formatAreaCounts },
  staff: { List: StaffList, formRoute: 'StaffForm', formatCounts: formatStaffCounts },
};

export default function SetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queries = { areas: useAreas(), staff: useStaff() };
  const { isGuideVisible, ...guideProps } = useSetupGuide(queries.areas.data, queries.staff.data);
  const section = route.params?.section ?? 'areas';
  const { List, formatCounts } = SECTIONS[section];
  const query = queries[section];

  function selectSection(nextSection) {
    navigation.setParams({ section: nextSection });
  }

  function openForm(resource) {
    selectSection(resource);
    navigation.navigate(SECTIONS[resource].formRoute);
  }

  function openImport(resource) {
    selectSection(resource);
    navigation.navigate('CsvImport', { resource });
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.Setup')}
        subtitle={query.data && formatCounts(t, query.data)}
      >
        <IconButton
          icon="document-attach-outline"
          label={t(`setup:import.${section}.title`)}
          onPress={() => openImport(section)}
        />
        <IconButton
          variant="primary"
          icon="add"
          label={t(`setup:${section}.add`)}
          onPress={() => openForm(section)}
        />
      </TabHeader>
      <SegmentedControl
        label={t('common:tabs.Setup')}
        options={Object.keys(SECTIONS).map((value) => ({
          value,
          label: t(`setup:${value}.title`),
        }))}
        value={section}
        onChange={selectSection}
        style={styles.sections}
      />
      <List
        query={query}
        guide={
          isGuideVisible && <SetupGuide {...guideProps} onAdd={openForm} onImport={openImport} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
