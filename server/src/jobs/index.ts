export { defineJob, handleJob, PermanentFailure, type JobHandler, type JobOutcome } from './job';
export { periodically } from './periodic';
export { startJobs } from './runner';
