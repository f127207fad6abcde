import { useSelector } from 'react-redux';

import { describeCard } from '../../documents/medicalCard';
import { selectCardRecords } from '../../selectors/medicalCard';
import { AppText, Card, CardSection, Lines, Summary } from '../../widgets';

const ICONS = {
  allergies: 'alert-outline',
  bloodType: 'water',
  conditions: 'heart-pulse',
  medicines: 'pill',
  contacts: 'phone',
  notes: 'note-text-outline',
};

export const CardContents = () => {
  const card = describeCard(useSelector(selectCardRecords));

  return (
    <>
      <Summary variant="title" title={card.name} lines={card.lines} />
      {card.sections.map(({ name, title, entries }) => (
        <Card key={name} icon={ICONS[name]} title={title}>
          {entries.map(entry => (
            <CardSection key={entry.id ?? name}>
              <AppText variant="title">{entry.title}</AppText>
              <Lines variant="large" lines={entry.lines ?? []} />
            </CardSection>
          ))}
        </Card>
      ))}
      <AppText tone="soft">{card.footer}</AppText>
    </>
  );
};
