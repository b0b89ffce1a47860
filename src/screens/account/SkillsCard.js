import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import CategoryChip from '../../components/CategoryChip';
import ChipRow from '../../components/ChipRow';
import SectionLabel from '../../components/SectionLabel';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';

export default function SkillsCard({ skills }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <SectionLabel label={t('account:skills')} />
      {skills.length === 0 ? (
        <Text>{t('account:noSkills')}</Text>
      ) : (
        <ChipRow>
          {skills.map((category) => (
            <CategoryChip key={category} category={category} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: spacing.md, paddingBottom: 14 },
});
