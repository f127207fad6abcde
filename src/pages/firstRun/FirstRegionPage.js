import { useTranslation } from 'react-i18next';

import { RegionFormPage } from '../settings/RegionFormPage';

/** Saving a region ends the first run, and the tabs then take this page's place. */
export const FirstRegionPage = () => {
  const { t } = useTranslation('profile');
  return <RegionFormPage saveLabel={t('start')} onDone={() => {}} />;
};
