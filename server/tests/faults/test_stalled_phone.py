from websockets.frames import CloseCode

from porchlight.notifications.schemas import PushNotification, PushNotificationMessage
from porchlight.phone_messages import publish_to_user

# The 21 MB exceed the send queue and the kernel's socket buffers together.
BATCH_COUNT = 30
# PostgreSQL merges the identical notifications of a transaction, so the titles differ.
BATCH = [
    PushNotificationMessage(data=PushNotification(title=str(index), body="x" * 7000)) for index in range(100)
]


def test_phone_that_stops_reading_is_disconnected_and_delays_no_other(
    session, demo_home, door, connect_phone
):
    stalled_phone, reading_phone = connect_phone(), connect_phone()

    for _ in range(BATCH_COUNT):
        for message in BATCH:
            publish_to_user(session, demo_home.user_ids["Alex"], message)
        session.commit()
        for message in BATCH:
            assert reading_phone.receive_message(message.type) == message.model_dump()

    # The close frame arrives only if the phone resumes reading before the server aborts the connection.
    assert stalled_phone.receive_close_code() in (CloseCode.TRY_AGAIN_LATER, CloseCode.ABNORMAL_CLOSURE)
    phones = [reading_phone, connect_phone()]
    door.request_unlock()
    assert [phone.receive_message("unlock.event")["data"]["result"] for phone in phones] == ["success"] * 2
