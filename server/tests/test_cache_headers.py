async def test_response_is_not_stored_by_default(client):
    response = await client.get("/health")

    assert response.headers["Cache-Control"] == "no-store"


async def test_route_keeps_its_own_cache_policy(client):
    response = await client.get("/cameras", params={"tile": "55.5,37.5"})

    assert response.headers["Cache-Control"] == "no-cache"
