REFUSED = (422, "purchase_refused", "free")
NOT_GRANTED = (200, None, "free")
GRANTED = (200, None, "pro")
OWNED_BY_ANOTHER = (409, "purchase_owned_by_another_account", "free")
UNAVAILABLE = (503, "app_store_unavailable", "free")


async def get_plan(client):
    return (await client.get("/account")).json()["plan"]


async def submit_receipt(client, store, receipt):
    """Return the response's status and error code, and the plan afterwards."""
    response = await client.post("/billing/purchases", json={"store": store, "receipt": receipt})
    return response.status_code, response.json().get("code"), await get_plan(client)
