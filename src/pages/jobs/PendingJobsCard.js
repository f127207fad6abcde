import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectPendingJobs } from '../../selectors/jobs';
import { Button, Card, CardSection } from '../../widgets';
import { JobRow } from './JobRow';

const JOBS_SHOWN = 5;

export const PendingJobsCard = () => {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const jobs = useSelector(selectPendingJobs);
  if (jobs.length === 0) return null;

  return (
    <Card icon="hammer-wrench" title={t('pendingTitle')}>
      {jobs.slice(0, JOBS_SHOWN).map(job => (
        <JobRow key={job.id} job={job} />
      ))}
      {jobs.length > JOBS_SHOWN && (
        <CardSection>
          <Button
            label={t('seeAll', { count: jobs.length })}
            onPress={() => navigation.navigate(ROUTES.JOBS)}
          />
        </CardSection>
      )}
    </Card>
  );
};
