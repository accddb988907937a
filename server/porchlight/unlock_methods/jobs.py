from porchlight.jobs import Job
from porchlight.unlock_methods.synchronization import synchronize_methods

JOBS = [
    Job("synchronize-methods", 0.5, lambda session, context: synchronize_methods(session, context.keyring))
]
