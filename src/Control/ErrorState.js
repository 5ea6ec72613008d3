import { useEffect } from 'react';
import { announce } from '../Hooks';
import EmptyState from './EmptyState';

const ErrorState = ({ title = 'Something went wrong', message, onRetry }) => {
  useEffect(() => {
    announce([title, message].filter(Boolean).join('. '));
  }, [title, message]);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      actionLabel="Retry"
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
};

export default ErrorState;
