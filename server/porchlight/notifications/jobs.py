from porchlight.jobs import Job

JOBS: list[Job] = []
