import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import BackHeader from '../components/BackHeader';
import Screen from '../components/Screen';
import { useAccount } from '../hooks/useAccount';
import { useHospitals } from '../hooks/useHospitals';
import AreaListByFloor from './areaPicker/AreaListByFloor';
import HospitalList from './areaPicker/HospitalList';

/** With the param `returnsToForm`, the area goes to the New Issue screen that is already open. */
export default function AreaPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { hospitalId, hospitalName } = useAccount();
  const hospitalsQuery = useHospitals();
  const hospitals = hospitalsQuery.items;
  const [selectedHospital, setSelectedHospital] = useState(
    hospitalId ? { id: hospitalId, name: hospitalName } : null,
  );
  const hospital = selectedHospital ?? (hospitals.length === 1 ? hospitals[0] : null);

  function selectArea(area) {
    Keyboard.dismiss();
    if (route.params?.returnsToForm) {
      navigation.popTo('NewIssue', { area, qrToken: undefined }, { merge: true });
    } else {
      navigation.navigate('NewIssue', { area });
    }
  }

  if (!hospital) {
    return (
      <Screen>
        <BackHeader
          title={hospitals.length > 1 ? t('user:picker.hospitalTitle') : t('user:picker.areaTitle')}
        />
        <HospitalList query={hospitalsQuery} onSelect={setSelectedHospital} />
      </Screen>
    );
  }
  return (
    <Screen>
      <BackHeader title={t('user:picker.areaTitle')} subtitle={hospital.name} />
      <AreaListByFloor
        hospitalId={hospital.id}
        onSelect={selectArea}
        onChangeHospital={hospitals.length > 1 ? () => setSelectedHospital(null) : undefined}
      />
    </Screen>
  );
}
