import CategoryChip from '../../components/CategoryChip';
import ChipRow from '../../components/ChipRow';
import Divider from '../../components/Divider';
import IssueSummary from '../../components/issue/IssueSummary';
import OverdueFlag from '../../components/issue/OverdueFlag';
import StatusChip from '../../components/issue/StatusChip';
import AssigneeRow from '../common/AssigneeRow';
import { findComparedPhotos } from './comparedPhotos';
import PhotoComparison from './PhotoComparison';

export default function AdminSummary({ issue }) {
  const comparedPhotos = findComparedPhotos(issue);

  return (
    <IssueSummary
      issue={issue}
      header={
        <ChipRow>
          <StatusChip status={issue.status} />
          <CategoryChip category={issue.category} />
          <OverdueFlag issue={issue} />
        </ChipRow>
      }
      media={comparedPhotos && <PhotoComparison issue={issue} {...comparedPhotos} />}
    >
      {Boolean(issue.assignedAt) && (
        <>
          <Divider />
          <AssigneeRow issue={issue} />
        </>
      )}
    </IssueSummary>
  );
}
