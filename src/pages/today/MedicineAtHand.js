import PropTypes from 'prop-types';
import { View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { formatAmount } from '../../localization/amountText';
import { describeStock } from '../../localization/medicineText';
import { joinFacts } from '../../localization/words';
import { medicineShape } from '../../shapes';
import { AppText, Lines } from '../../widgets';

/** What the person needs in order to find a dose among their boxes. */
export const MedicineAtHand = ({ medicine, dose }) => {
  const { isLarge } = useAppearance();
  const facts = [dose.strength, formatAmount(dose.amount, dose.form)];

  return (
    <View>
      <AppText variant="heading">{medicine.name}</AppText>
      <Lines variant="strong" lines={isLarge ? facts : [joinFacts(facts)]} />
      <Lines tone="soft" lines={[medicine.notes, describeStock(medicine)]} />
    </View>
  );
};

MedicineAtHand.propTypes = {
  medicine: medicineShape.isRequired,
  dose: PropTypes.shape({
    strength: PropTypes.string,
    amount: PropTypes.number.isRequired,
    form: PropTypes.string.isRequired,
  }).isRequired,
};
