import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { HandOffActions } from '../../actions/HandOffActions';
import { useAttempt } from '../../hooks/useAttempt';
import { appointmentShape } from '../../shapes';
import { Button, Card, CardSection, Summary } from '../../widgets';

export const WhereCard = ({ appointment: { placeName, address } }) => {
  const { t } = useTranslation('appointments');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  if (!placeName && !address) return null;

  const request = { kind: 'directions', text: address ?? placeName };
  return (
    <Card icon="map-marker" title={t('where')}>
      <CardSection>
        <Summary title={placeName ?? address} lines={[placeName && address]} />
        <Button
          icon="directions"
          label={t('directions')}
          onPress={() => attempt(dispatch(HandOffActions.open(request)), 'app_missing')}
        />
      </CardSection>
    </Card>
  );
};

WhereCard.propTypes = {
  appointment: appointmentShape.isRequired,
};
