from ojeada.scheduler import IntervalJob

JOBS: list[IntervalJob] = []
