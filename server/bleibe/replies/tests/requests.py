def post_message(client, application, text="Guten Tag", client_id="first"):
    body = {"clientId": client_id, "text": text}
    return client.post(f"/applications/{application.pk}/messages", body)


def fetch_thread(client, application, **query):
    return client.get(f"/applications/{application.pk}/messages", query).json()


def mark_read(client, message):
    body = {"lastMessageId": str(message.pk)}
    return client.post(f"/applications/{message.application_id}/messages/read", body)


def put_viewing(client, application, date="2027-01-21", time="17:30", **fields):
    body = {"date": date, "time": time, **fields}
    return client.put(f"/applications/{application.pk}/viewing", body)


def answer_viewing(client, application, status="confirmed", starts_at="2027-01-21T16:30:00Z"):
    body = {"startsAt": starts_at, "status": status}
    return client.post(f"/applications/{application.pk}/viewing", body)
