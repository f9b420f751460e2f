from datetime import timedelta

from tests.auth.helpers import get_me, start_login


def test_list_puts_the_newest_device_first_and_marks_the_current_one(client, agent, clock):
    clock.shift(timedelta(minutes=1))
    start_login(agent, "Pixel 9")

    devices = client.get("/me/devices").json["items"]

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [
        ("Pixel 9", False),
        (None, True),
    ]


def test_remote_sign_out_ends_that_login(client, anonymous_client, agent):
    tokens = start_login(agent)
    device = next(item for item in client.get("/me/devices").json["items"] if not item["isCurrent"])

    client.delete(f"/me/devices/{device['id']}")

    assert get_me(anonymous_client, tokens.access_token).status_code == 401


def test_signing_out_other_devices_keeps_the_current_one(client, agent):
    start_login(agent)
    start_login(agent)

    client.delete("/me/devices")

    assert [device["isCurrent"] for device in client.get("/me/devices").json["items"]] == [True]
