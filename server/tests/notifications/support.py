"""Reads the inbox through the API."""


def list_alerts(client):
    return client.get("/alerts").json["items"]


def list_kinds(client):
    return [alert["kind"] for alert in list_alerts(client)]


def update_settings(client, **settings):
    return client.patch("/me/notification-settings", json=settings)
