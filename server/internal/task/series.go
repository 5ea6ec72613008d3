package task

// ExtendJobSeries creates the visits that have come within the horizon of their series.
type ExtendJobSeries struct{}

// Kind implements river.JobArgs.
func (ExtendJobSeries) Kind() string { return "extend_job_series" }
