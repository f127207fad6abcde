import PropTypes from 'prop-types';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { isPending } from '../../rules/marking';
import { selectMedicine } from '../../selectors/medicines';
import { doseShape } from '../../shapes';
import { CardSection, SteadyHeight } from '../../widgets';
import { DoseStatus } from '../doses/DoseStatus';
import { DoseButtons } from './DoseButtons';
import { MedicineAtHand } from './MedicineAtHand';

const Row = ({ dose, isMain }) => {
  const medicine = useSelector(state => selectMedicine(state, dose.medicineId));

  return (
    <CardSection>
      <SteadyHeight>
        <MedicineAtHand medicine={medicine} dose={dose} />
        {isPending(dose) ? (
          <DoseButtons dose={dose} name={medicine.name} isMain={isMain} />
        ) : (
          <DoseStatus dose={dose} name={medicine.name} />
        )}
      </SteadyHeight>
    </CardSection>
  );
};

Row.propTypes = {
  dose: doseShape.isRequired,
  isMain: PropTypes.bool.isRequired,
};

export const DoseRow = memo(Row);
