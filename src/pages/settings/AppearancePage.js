import throttle from 'lodash.throttle';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ProfileActions } from '../../actions/ProfileActions';
import { optionsFrom } from '../../localization/words';
import { TEXT_SCALE, THEMES } from '../../rules/profileForm';
import { selectProfile } from '../../selectors/profile';
import {
  AppearanceProvider,
  Button,
  ButtonRow,
  Card,
  CardSection,
  ChoiceGroup,
  Labelled,
  Page,
  Summary,
  useAnnouncement,
} from '../../widgets';

/** Each save draws every open page again, so a run of taps is saved only this often. */
const SAVE_INTERVAL = 500;

/** Only the sample changes size here, so that − and + stay under the finger. */
export const AppearancePage = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const dispatch = useDispatch();
  const { theme, textScale } = useSelector(selectProfile);
  const [openedAt] = useState(textScale);
  const [percent, setPercent] = useState(textScale);
  const saveScale = useMemo(
    () => throttle(value => dispatch(ProfileActions.update({ textScale: value })), SAVE_INTERVAL),
    [dispatch]
  );
  useEffect(() => () => saveScale.flush(), [saveScale]);
  useAnnouncement(t('percent', { percent }));

  const changeBy = step => {
    const next = Math.min(Math.max(percent + step, TEXT_SCALE.least), TEXT_SCALE.most);
    setPercent(next);
    saveScale(next);
  };

  return (
    <AppearanceProvider theme={theme} textScale={openedAt}>
      <Page title={t('title')}>
        <Labelled label={t('textSize')}>
          <ButtonRow>
            <Button
              repeats
              icon="minus-thick"
              keepsIcon
              label={t('smaller')}
              onPress={() => changeBy(-TEXT_SCALE.step)}
            />
            <Button
              repeats
              icon="plus-thick"
              keepsIcon
              label={t('larger')}
              onPress={() => changeBy(TEXT_SCALE.step)}
            />
          </ButtonRow>
          <AppearanceProvider theme={theme} textScale={percent}>
            <Card>
              <CardSection>
                <Summary title={t('percent', { percent })} lines={[t('sample')]} />
              </CardSection>
            </Card>
          </AppearanceProvider>
        </Labelled>
        <Labelled label={t('theme')}>
          <ChoiceGroup
            label={t('theme')}
            options={optionsFrom(THEMES, name => t(`themes.${name}`))}
            value={theme}
            onChange={name => dispatch(ProfileActions.update({ theme: name }))}
          />
        </Labelled>
      </Page>
    </AppearanceProvider>
  );
};
