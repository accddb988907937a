"""Every route, with the callers that it refuses and a valid request. `$name` is a Scenario variable."""

from tests.routes.route import Route

PUBLIC = {}
SIGNED_IN = {"nobody": 401}
MEMBERS = SIGNED_IN | {"revoked_member": 404, "other_owner": 404}
MANAGERS = MEMBERS | {"member": 403}
OWNER = MANAGERS | {"admin": 403}
NON_MEMBERS = SIGNED_IN | {"owner": 409, "admin": 409, "member": 409}
ALERT_RECIPIENT = MEMBERS | {"owner": 404, "admin": 404}

HOME = {"id": "$home_id"}
ROOM = {"id": "$room_id"}
LOCK = {"id": "$lock_id"}
SWITCH = {"id": "$switch_id"}
TIMER = {"id": "$timer_id"}
MEMBERSHIP = {"id": "$membership_id"}
GRANT = MEMBERSHIP | {"lockId": "$lock_id"}

LOCK_FILTER = {"deviceId": "$lock_id"}
BINDING_BODY = {"type": "lock", "setupCode": "$setup_code", "wifiSsid": "Flat", "wifiPassword": "password"}
ACCESS_BODY = {"grantedLockIds": ["$lock_id"], "accessEnd": "2099-01-01T00:00:00Z"}
METHOD_BODY = {"kind": "password", "label": "Code", "password": "135790", "holderUserId": "$member_user_id"}
TIMER_BODY = {"action": "off", "timeOfDay": "22:00", "repeat": "weekly", "weekdays": [1]}

ROUTES = [
    Route("GET /health", PUBLIC),
    # Accounts
    Route("POST /auth/code", PUBLIC, body={"email": "$email"}),
    Route("POST /auth/verify", PUBLIC, body={"email": "$email", "code": "$sign_in_code"}),
    Route("POST /auth/sign-out", SIGNED_IN),
    Route("POST /auth/sign-out-others", SIGNED_IN),
    Route("GET /me", SIGNED_IN),
    Route("PATCH /me", SIGNED_IN, body={"displayName": "Robin"}),
    Route("DELETE /me", SIGNED_IN | {"owner": 409, "other_owner": 409}),
    Route("GET /me/guides", SIGNED_IN),
    Route("DELETE /me/guides", SIGNED_IN),
    Route("POST /me/guides/{guide}/complete", SIGNED_IN, {"guide": "room"}),
    # Homes and rooms
    Route("GET /homes", SIGNED_IN),
    Route("POST /homes", SIGNED_IN, body={"name": "Cabin", "timeZone": "Europe/Oslo"}),
    Route("PATCH /homes/{id}", MANAGERS, HOME, {"name": "Cabin"}),
    Route("DELETE /homes/{id}", OWNER, HOME),
    Route("GET /homes/{id}/rooms", MEMBERS, HOME),
    Route("POST /homes/{id}/rooms", MANAGERS, HOME, {"name": "Kitchen"}),
    Route("PATCH /rooms/{id}", MANAGERS, ROOM, {"name": "Kitchen"}),
    Route("DELETE /rooms/{id}", MANAGERS, ROOM),
    # Devices
    Route("GET /homes/{id}/devices", MEMBERS, HOME),
    Route("GET /devices/{id}", MEMBERS, LOCK),
    Route("PATCH /devices/{id}", MANAGERS, LOCK, {"name": "Back door", "roomId": "$room_id"}),
    Route("DELETE /devices/{id}", MANAGERS, LOCK),
    Route("POST /devices/{id}/unlock", MEMBERS, LOCK, {}),
    Route("POST /devices/{id}/lock", MEMBERS, LOCK, {}),
    Route("PUT /switches/{id}/power", MEMBERS, SWITCH, {"power": True}),
    # Bindings
    Route("GET /homes/{id}/gateway", MEMBERS, HOME),
    Route("POST /homes/{id}/setup-codes/validate", MANAGERS, HOME, {"setupCode": "$setup_code"}),
    Route("POST /homes/{id}/bindings", MANAGERS, HOME, BINDING_BODY),
    Route("GET /bindings/{id}", MANAGERS, {"id": "$binding_id"}),
    # Unlock log
    Route("GET /devices/{id}/events", MEMBERS, LOCK),
    Route("GET /homes/{id}/events", MEMBERS, HOME),
    Route("GET /homes/{id}/events", MEMBERS, HOME, query=LOCK_FILTER),
    Route("GET /homes/{id}/events/summary", MEMBERS, HOME),
    Route("GET /homes/{id}/events/summary", MEMBERS, HOME, query=LOCK_FILTER),
    Route("GET /homes/{id}/events/export", MEMBERS, HOME),
    Route("GET /homes/{id}/events/export", MEMBERS, HOME, query=LOCK_FILTER),
    Route("GET /homes/{id}/events/filter-options", MEMBERS, HOME),
    # Members and invites
    Route("GET /homes/{id}/members", MEMBERS, HOME),
    Route("PATCH /memberships/{id}", MANAGERS, MEMBERSHIP, ACCESS_BODY),
    Route("PATCH /memberships/{id}", OWNER, {"id": "$admin_membership_id"}, {"role": "member"}),
    Route("DELETE /memberships/{id}", MANAGERS, MEMBERSHIP, {}),
    Route("DELETE /memberships/{id}", OWNER, {"id": "$admin_membership_id"}, {}),
    Route("PUT /memberships/{id}/grants/{lockId}", MANAGERS, GRANT),
    Route("DELETE /memberships/{id}/grants/{lockId}", MANAGERS, GRANT),
    Route("POST /memberships/{id}/transfer-ownership", OWNER, {"id": "$admin_membership_id"}),
    Route("GET /memberships/{id}/methods", MANAGERS, MEMBERSHIP),
    Route("POST /invites", MANAGERS, body={"homeId": "$home_id", "role": "member"}),
    Route("GET /homes/{id}/invites", MANAGERS, HOME),
    Route("DELETE /invites/{id}", MANAGERS, {"id": "$invite_id"}),
    Route("POST /invites/{code}/redeem", NON_MEMBERS, {"code": "$invite_code"}),
    # Unlock methods
    Route("GET /devices/{id}/methods", MEMBERS, LOCK),
    Route("POST /devices/{id}/methods", MANAGERS, LOCK, METHOD_BODY),
    Route("DELETE /methods/{id}", MANAGERS, {"id": "$method_id"}),
    # Timers
    Route("GET /homes/{id}/timers", MEMBERS, HOME),
    Route("GET /switches/{id}/timers", MEMBERS, SWITCH),
    Route("POST /switches/{id}/timers", MANAGERS, SWITCH, TIMER_BODY),
    Route("PATCH /timers/{id}", MANAGERS, TIMER, {"repeat": "monthly", "monthDays": [31]}),
    Route("DELETE /timers/{id}", MANAGERS, TIMER),
    # Alerts
    Route("GET /alerts", SIGNED_IN),
    Route("GET /alerts", ALERT_RECIPIENT, query={"cursor": "$member_alert_id"}),
    Route("POST /alerts/{id}/read", ALERT_RECIPIENT, {"id": "$member_alert_id"}),
    Route("POST /alerts/read", ALERT_RECIPIENT, body={"newestAlertId": "$member_alert_id"}),
    Route("GET /me/notification-settings", SIGNED_IN),
    Route("PATCH /me/notification-settings", SIGNED_IN, body={"lowBattery": False}),
    Route("PUT /me/push-token", SIGNED_IN, body={"token": "push-token"}),
]
