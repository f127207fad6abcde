import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MedicalCardActions } from '../../actions/MedicalCardActions';
import { useAttempt } from '../../hooks/useAttempt';
import { ROUTES } from '../../routes';
import { Button, ButtonRow, Page, useAsk } from '../../widgets';
import { SosButton } from '../sos/SosButton';
import { CardContents } from './CardContents';

export const MedicalCardPage = () => {
  const { t } = useTranslation('medicalCard');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const attempt = useAttempt();

  const share = async () => {
    const action = await ask({
      title: t('shareTitle'),
      paragraphs: [t('shareMessage')],
      answers: [
        { kind: 'main', label: t('asPdf'), value: MedicalCardActions.sharePdf() },
        { label: t('asText'), value: MedicalCardActions.shareText() },
      ],
    });
    if (action) await attempt(dispatch(action), 'share_failed');
  };

  return (
    <Page title={t('title')}>
      <SosButton />
      <ButtonRow>
        <Button
          icon="fullscreen"
          label={t('show')}
          onPress={() => navigation.navigate(ROUTES.MEDICAL_CARD_SHOWN)}
        />
        <Button icon="share-variant" label={t('share')} onPress={share} />
        <Button
          icon="pencil-outline"
          label={t('edit')}
          onPress={() => navigation.navigate(ROUTES.MEDICAL_CARD_FORM)}
        />
      </ButtonRow>
      <CardContents />
    </Page>
  );
};
