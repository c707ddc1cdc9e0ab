import pytest

from tests.support.events import get_error


@pytest.fixture
async def ten_events(author):
    return [await author.create_event(index * 200, age_s=3700) for index in range(10)]


async def test_acceptance_11_eleventh_report_in_an_hour_is_refused(author, ten_events, clock):
    clock.advance_time(minutes=20)

    response = await author.send_report(5000)

    assert get_error(response) == (429, "too_many_reports")
    assert response.headers["Retry-After"] == "2400"


async def test_limit_ends_after_an_hour(author, ten_events, clock):
    clock.advance_time(hours=1)

    assert (await author.send_report(5000)).status_code == 200


async def test_deleted_events_count_toward_the_limit(author, ten_events):
    await author.delete_event(ten_events[0]["id"])

    assert get_error(await author.send_report(5000)) == (429, "too_many_reports")


async def test_duplicate_is_accepted_at_the_limit(author, driver, ten_events):
    await driver.create_event(5000)

    assert (await author.send_report(5000)).json()["outcome"] == "confirmed"


async def test_duplicates_do_not_count_toward_the_limit(driver, ten_events):
    for index in range(10):
        await driver.send_report(index * 200)

    assert (await driver.send_report(5000)).json()["outcome"] == "created"
