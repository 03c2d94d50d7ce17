"""One resource of each kind, created through the API."""

import re
from dataclasses import dataclass

import httpx

from dev.learners import Learner, LearnerOptions, create_learner
from dev.sample_api.request import SampleRequest, build_upload, create_id, wait_for_generation
from ojeada.accounts.models import Tier
from ojeada.context import AppContext

# Occurs in no prompt or sample content, so finding it in a log proves a leak.
PRIVATE_WORD = "ornitorrinco"
LEARNER_TEXT = f"yo tiene un {PRIVATE_WORD}"


@dataclass(frozen=True)
class SampleResources:
    """`reset_email` is a second account, since a password reset revokes its account's tokens."""

    learner: Learner
    jpeg: bytes
    daily_id: str
    photo_id: str
    lesson_id: str
    word_id: str
    topic_id: str
    thread_id: str
    reset_email: str
    reset_code: str


async def create_sample_resources(
    context: AppContext, client: httpx.AsyncClient, jpeg: bytes
) -> SampleResources:
    """Create a premium learner. `client` must reach a dev app that has a Photo of the Day."""
    learner = await create_learner(context, LearnerOptions(tier=Tier.PREMIUM))
    reset_email = (await create_learner(context, LearnerOptions())).email
    lesson_id, word_id, topic_id, thread_id = (create_id() for _ in range(4))
    photo_id = (await build_upload(jpeg).fetch_json(client, learner))["id"]
    word = {"lemma": "taza", "partOfSpeech": "noun", "translation": "cup", "photoId": photo_id}
    message = {"id": create_id(), "text": LEARNER_TEXT, "threadId": thread_id}
    for request in (
        SampleRequest("POST /lessons", body={"id": lesson_id, "photoId": photo_id}),
        SampleRequest("POST /topics", body={"id": topic_id, "title": "Cooking at home"}),
        SampleRequest(f"PUT /words/{word_id}", body=word),
        SampleRequest("POST /auth/password-reset-code", body={"email": reset_email}),
        SampleRequest("POST /chat", body=message),
    ):
        (await request.send(client, learner)).raise_for_status()
    await wait_for_generation(client, learner, f"/lessons/{lesson_id}")
    await wait_for_generation(client, learner, f"/topics/{topic_id}")
    daily_photo = await SampleRequest("GET /daily-photo").fetch_json(client, learner)
    [mail] = (await client.get("/dev/mail", params={"to": reset_email})).json()
    [reset_code] = re.findall(r"\d{6}", mail["body"])
    return SampleResources(
        learner=learner,
        jpeg=jpeg,
        daily_id=daily_photo["id"],
        photo_id=photo_id,
        lesson_id=lesson_id,
        word_id=word_id,
        topic_id=topic_id,
        thread_id=thread_id,
        reset_email=reset_email,
        reset_code=reset_code,
    )
