import asyncio
from datetime import timedelta

import pytest

from roadcue.errors import CommandError
from roadcue.jobs.definitions import Job, JobContext
from roadcue.jobs.runner import is_job_healthy, run_job_if_due, run_scheduler


class FakeAction:
    def __init__(self):
        self.call_count = 0
        self.error = None
        self.started = asyncio.Event()
        self.may_finish = asyncio.Event()
        self.may_finish.set()

    async def __call__(self, _context):
        self.call_count += 1
        self.started.set()
        await self.may_finish.wait()
        if self.error:
            raise self.error
        return "done"


@pytest.fixture
def job():
    return Job("daily", timedelta(days=1), FakeAction())


@pytest.fixture
def context(session_factory, settings, clock):
    return JobContext(session_factory, settings, clock)


@pytest.mark.parametrize(("elapsed_hours", "expected_call_count"), [(23, 1), (24, 2)])
async def test_job_runs_once_an_interval(job, context, clock, elapsed_hours, expected_call_count):
    await run_job_if_due(job, context)
    clock.advance_time(hours=elapsed_hours)

    await run_job_if_due(job, context)

    assert job.action.call_count == expected_call_count


async def test_job_in_progress_elsewhere_is_not_started(job, context):
    job.action.may_finish.clear()
    first_poll = asyncio.create_task(run_job_if_due(job, context))
    await job.action.started.wait()

    await run_job_if_due(job, context)
    job.action.may_finish.set()
    await first_poll

    assert job.action.call_count == 1


async def test_failed_job_is_retried_after_an_hour(job, context, clock):
    job.action.error = CommandError("the download failed")
    await run_job_if_due(job, context)
    clock.advance_time(hours=1)

    await run_job_if_due(job, context)

    assert job.action.call_count == 2


async def test_unexpected_error_is_recorded_without_its_message(job, context):
    job.action.error = ValueError("driver@example.com")

    run = await run_job_if_due(job, context)

    assert (run.is_successful, run.result) == (False, "ValueError; the log has the stack")


@pytest.mark.parametrize(("elapsed_hours", "is_expected_healthy"), [(25, True), (26, False)])
async def test_job_is_unhealthy_when_over_an_hour_late(
    job, context, clock, elapsed_hours, is_expected_healthy
):
    run = await run_job_if_due(job, context)
    clock.advance_time(hours=elapsed_hours)

    assert is_job_healthy(job, run, clock()) == is_expected_healthy


async def start_and_stop_scheduler(job, context):
    job.action.started.clear()
    await asyncio.wait_for(run_scheduler([job], context, stop_event=job.action.started), 30)


async def test_run_missed_during_downtime_happens_at_start(job, context, clock):
    await run_job_if_due(job, context)
    clock.advance_time(days=3)

    await start_and_stop_scheduler(job, context)

    assert job.action.call_count == 2


async def test_run_interrupted_by_shutdown_is_repeated(job, context):
    job.action.may_finish.clear()
    await start_and_stop_scheduler(job, context)
    job.action.may_finish.set()

    assert (await run_job_if_due(job, context)).is_successful
