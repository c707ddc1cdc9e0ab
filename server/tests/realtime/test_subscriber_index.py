from hypothesis import example, given
from hypothesis import strategies as st

from roadcue.events.schemas import Area
from roadcue.geo import get_distance_m
from roadcue.realtime.subscribers import SubscriberIndex

OFFSETS_DEG = st.lists(st.tuples(st.floats(-0.6, 0.6), st.floats(-3, 3)), min_size=20, max_size=20)


@given(lat=st.floats(-90, 90), lon=st.floats(-180, 180), offsets_deg=OFFSETS_DEG)
@example(lat=66, lon=179.9, offsets_deg=[(0, 0.9)])
@example(lat=90, lon=0, offsets_deg=[(-0.1, 170)])
def test_index_agrees_with_a_linear_scan(lat, lon, offsets_deg):
    areas = [
        Area(lat=max(-90, min(90, lat + north)), lon=(lon + east + 180) % 360 - 180, r=50_000)
        for north, east in offsets_deg
    ]
    index = SubscriberIndex()
    for subscriber, area in enumerate(areas):
        index.set_area(subscriber, area)

    assert sorted(index.find_subscribers(lat, lon)) == [
        subscriber
        for subscriber, area in enumerate(areas)
        if get_distance_m(area.lat, area.lon, lat, lon) <= area.r
    ]
