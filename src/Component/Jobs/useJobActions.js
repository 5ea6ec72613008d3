import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { confirmAction, IconButton } from '../../Control';
import { canApplyJobAction, isJobAwaitingInvoice } from '../../Core/jobStatus';
import {
  cancelJobAndLaterJobs,
  changeJobStatus,
  updateJob,
} from '../../Redux/Jobs/jobThunks';
import {
  selectCurrentMember,
  selectIsManager,
} from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import { useAction } from '../../Hooks/useAction';
import { useJobBilling } from '../Invoices/useJobBilling';
import { NEXT_STATUS_ACTIONS } from './jobStatusAppearance';
import ChangeRepeatSheet from './Page/ChangeRepeatSheet';
import SeriesScopeSheet from './Page/SeriesScopeSheet';

/** Job Detail's footer button, header button and menu for the member's role, and the sheets they open. */
export const useJobActions = job => {
  const navigation = useNavigation();
  const runAction = useAction();
  const role = useSelector(state => selectCurrentMember(state)?.role);
  const isManager = useSelector(selectIsManager);
  const billing = useJobBilling(job);
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const [isChangingRepeat, setIsChangingRepeat] = useState(false);

  const runConfirmed = async (question, thunk) =>
    (await confirmAction(question)) && runAction(thunk);

  const cancelJob = () =>
    isManager && job.seriesId && job.status === 'scheduled'
      ? setIsChoosingScope(true)
      : runConfirmed(
          {
            title: 'Cancel this job?',
            message: 'It stays in the history with its notes and photos.',
            confirmLabel: 'Cancel job',
            cancelLabel: 'Keep job',
            destructive: true,
          },
          changeJobStatus(job, 'cancel'),
        );

  const reopenJob = () =>
    runConfirmed(
      {
        title: 'Reopen this job?',
        message: 'It goes back to In progress.',
        confirmLabel: 'Reopen job',
      },
      changeJobStatus(job, 'reopen'),
    );

  const waiveInvoice = () =>
    runConfirmed(
      {
        title: 'No invoice needed?',
        message:
          'For warranty work, or a job billed elsewhere. It counts as invoiced.',
        confirmLabel: 'No invoice needed',
      },
      updateJob(job.id, { invoiceWaived: true }),
    );

  const bookAgain = isManager && {
    icon: 'calendar-plus',
    label: 'Book again',
    onPress: () => navigation.push(ROUTES.JOB_FORM, { copyFromJobId: job.id }),
  };

  const getPrimaryAction = () => {
    const next = NEXT_STATUS_ACTIONS[job.status];
    if (next) {
      return {
        label: `${next.label} job`,
        icon: next.icon,
        onPress: () => runAction(changeJobStatus(job, next.action)),
      };
    }
    return (
      billing.primaryAction ??
      (bookAgain && { ...bookAgain, variant: 'secondary' })
    );
  };

  return {
    primaryAction: getPrimaryAction(),
    headerActions: isManager && (
      <IconButton
        icon="pencil-outline"
        label="Edit job"
        color="onHeader"
        onPress={() => navigation.push(ROUTES.JOB_FORM, { jobId: job.id })}
      />
    ),
    menuItems: [
      bookAgain,
      isManager &&
        job.status === 'scheduled' && {
          icon: 'repeat',
          label: job.recurrence ? 'Change repeat' : 'Repeat job',
          onPress: () => setIsChangingRepeat(true),
        },
      ...billing.menuItems,
      isManager &&
        isJobAwaitingInvoice(job) && {
          icon: 'receipt-text-remove-outline',
          label: 'No invoice needed',
          onPress: waiveInvoice,
        },
      isManager &&
        job.invoiceWaived && {
          icon: 'receipt-text-outline',
          label: 'Needs an invoice',
          onPress: () => runAction(updateJob(job.id, { invoiceWaived: false })),
        },
      canApplyJobAction(job, 'reopen', role) && {
        icon: 'restore',
        label: 'Reopen job',
        onPress: reopenJob,
      },
      canApplyJobAction(job, 'cancel', role) && {
        icon: 'cancel',
        label: 'Cancel job',
        destructive: true,
        onPress: cancelJob,
      },
    ],
    sheets: (
      <>
        {billing.sheet}
        {isChangingRepeat && (
          <ChangeRepeatSheet
            job={job}
            onClose={() => setIsChangingRepeat(false)}
          />
        )}
        {isChoosingScope && (
          <SeriesScopeSheet
            title="Cancel which jobs?"
            destructive
            onChoose={includesLaterJobs =>
              runAction(
                includesLaterJobs
                  ? cancelJobAndLaterJobs(job)
                  : changeJobStatus(job, 'cancel'),
              )
            }
            onClose={() => setIsChoosingScope(false)}
          />
        )}
      </>
    ),
  };
};
