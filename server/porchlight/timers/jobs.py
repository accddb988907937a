from porchlight.jobs import Job
from porchlight.timers.delivery import run_due_timers

JOBS = [Job("run-timers", 0.2, lambda session, context: run_due_timers(session, context.keyring))]
