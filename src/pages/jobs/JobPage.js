import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { JobActions } from '../../actions/JobActions';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { ROUTES } from '../../routes';
import { JOB_STATUS, isPendingJob } from '../../rules/jobs';
import { selectContact } from '../../selectors/contacts';
import { selectJob } from '../../selectors/jobs';
import { Button, Card, CardSection, IconText, Lines, Page, SteadyHeight } from '../../widgets';
import { HandOffButton } from '../contacts/HandOffButton';
import { PhoneSummary } from '../contacts/PhoneSummary';
import { RecordButtons } from '../records/RecordButtons';
import { useJobLines } from './useJobLines';

const STATUS_LOOKS = {
  [JOB_STATUS.PENDING]: { icon: 'clock-outline', tone: 'info' },
  [JOB_STATUS.DONE]: { icon: 'check-circle', tone: 'success' },
};

export const JobPage = () => {
  const { t } = useTranslation('jobs');
  const dispatch = useDispatch();
  const job = useRouteRecord(selectJob);
  const { id, title, status, contactId } = job;
  const lines = useJobLines(job);
  const contact = useSelector(state => selectContact(state, contactId));

  return (
    <Page title={title}>
      <Card>
        <CardSection>
          <SteadyHeight>
            <IconText variant="strong" {...STATUS_LOOKS[status]}>
              {t(`statuses.${status}`)}
            </IconText>
            <Lines lines={lines} />
            {isPendingJob(job) && (
              <Button
                kind="main"
                icon="check"
                label={t('markDone')}
                onPress={() => dispatch(JobActions.edit(id, { status: JOB_STATUS.DONE }))}
              />
            )}
          </SteadyHeight>
        </CardSection>
      </Card>
      {contact && (
        <Card icon="account" title={contact.name}>
          <CardSection>
            <PhoneSummary phone={contact} />
            {contact.phoneE164 && <HandOffButton way="call" contact={contact} />}
          </CardSection>
        </Card>
      )}
      <RecordButtons
        id={id}
        formRoute={ROUTES.JOB_FORM}
        deletion={{ title: t('deleteTitle'), message: title, action: JobActions.remove(id) }}
      />
    </Page>
  );
};
