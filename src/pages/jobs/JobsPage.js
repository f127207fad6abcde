import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectDoneJobs, selectPendingJobs } from '../../selectors/jobs';
import { ListPage } from '../../widgets';
import { JobRow } from './JobRow';
import { MonthTotalCard } from './MonthTotalCard';

export const JobsPage = () => {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const pending = useSelector(selectPendingJobs);
  const done = useSelector(selectDoneJobs);

  return (
    <ListPage
      title={t('title')}
      sections={[
        { title: t('pending'), data: pending },
        { title: t('done'), data: done },
      ]}
      renderRow={job => <JobRow job={job} />}
      drawing="home"
      emptyText={t('empty')}
      addLabel={t('add')}
      onAdd={() => navigation.navigate(ROUTES.JOB_FORM)}
    >
      {pending.length + done.length > 0 && <MonthTotalCard />}
    </ListPage>
  );
};
