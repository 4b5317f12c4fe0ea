REASON = "Sie haben Geld vor der Besichtigung verlangt."


def post_report(client, subject, **body):
    subject_fields = {"subjectType": subject._meta.model_name, "subjectId": str(subject.pk)}
    return client.post("/reports", {**subject_fields, "reason": "scam", **body})


def post_decision(client, report, action, reason=REASON):
    return client.post(f"/moderation/reports/{report.pk}/{action}", {"reason": reason})


def list_queue(client):
    return client.get("/moderation/reports").json()["results"]


def list_mail_subjects(user):
    return [mail.subject for mail in user.queued_mails.order_by("pk")]
