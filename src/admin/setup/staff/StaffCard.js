import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Switch from '../../../components/Switch';
import { useErrorSnackbar } from '../../../hooks/useErrorSnackbar';
import { useStaffSave } from '../../../hooks/useStaffSave';
import { joinDetails } from '../../../utils/labels';
import ReactivateButton from '../common/ReactivateButton';
import RecordCard from '../common/RecordCard';
import { formatMemberDetails, getMemberChips } from './memberDetails';

function StaffCard({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useStaffSave();
  const showError = useErrorSnackbar();
  const { id, displayName: name } = member;
  const subtitle = formatMemberDetails(t, member) || member.email;
  const chips = getMemberChips(t, member);
  const details = joinDetails(name, subtitle, ...chips.map((chip) => chip.label));

  function renderControl() {
    if (!member.active) {
      return <ReactivateButton mutation={mutation} recordId={id} name={name} />;
    }
    if (member.role === 'admin') {
      return null;
    }
    return (
      <Switch
        // Without the key, a recycled list row would animate from another member's value.
        key={id}
        label={t('setup:staff.availabilityLabel', { name })}
        value={member.available}
        onValueChange={(available) => mutation.mutateAsync({ id, available }).catch(showError)}
      />
    );
  }

  return (
    <RecordCard
      label={t('setup:editLabel', { details })}
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} />}
      control={renderControl()}
      isActive={member.active}
      onPress={() => navigation.navigate('StaffForm', { staffId: id })}
    >
      {member.active && (
        <ChipRow>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipRow>
      )}
    </RecordCard>
  );
}

export default memo(StaffCard);
