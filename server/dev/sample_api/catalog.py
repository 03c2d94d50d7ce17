"""A valid request for every operation in the OpenAPI file, for the fault tests and benchmarks."""

from dev.sample_api.request import SampleRequest, build_upload, create_id
from dev.sample_api.resources import LEARNER_TEXT, PRIVATE_WORD, SampleResources
from ojeada.clock import get_current_time

PROFILE = {
    "nativeLanguage": "en",
    "level": "B1",
    "goals": ["travel"],
    "interests": ["food"],
    "voiceId": "lucia",
    "speechRate": 0.8,
    "reminderOn": True,
    "reminderTime": "19:00",
    "timezone": "Europe/Madrid",
    "pushToken": "sample-push-token",
}


def build_sample_requests(resources: SampleResources) -> list[SampleRequest]:
    """Return requests that all succeed when they are sent in order. Deletions come last."""
    now = get_current_time().isoformat()
    return [
        *_build_account_requests(resources),
        *_build_lesson_requests(resources, now),
        *_build_tutor_requests(resources, now),
        *_build_word_requests(resources, now),
        *_build_topic_requests(resources),
        SampleRequest("DELETE /words/{id}", {"id": resources.word_id}),
        SampleRequest("DELETE /lessons/{id}", {"id": resources.lesson_id}),
        SampleRequest("DELETE /topics/{topic_id}", {"topic_id": resources.topic_id}),
        SampleRequest("DELETE /me"),
        SampleRequest("DELETE /auth/session"),
    ]


def _build_account_requests(resources: SampleResources) -> list[SampleRequest]:
    credentials = {"email": resources.learner.email, "password": resources.learner.password}
    reset = credentials | {"email": resources.reset_email, "code": resources.reset_code}
    sign_up = credentials | {"email": f"{create_id()}@example.com"}
    return [
        SampleRequest("GET /health"),
        SampleRequest("POST /auth/account", body=sign_up),
        SampleRequest("POST /auth/session", body=credentials),
        SampleRequest("POST /auth/password-reset", body=reset),
        SampleRequest("POST /auth/password-reset-code", body={"email": resources.reset_email}),
        SampleRequest("GET /me"),
        SampleRequest("PUT /me/profile", body=PROFILE),
        SampleRequest("POST /me/entitlement", body={"receipt": f"fake:monthly:{create_id()}"}),
    ]


def _build_lesson_requests(resources: SampleResources, now: str) -> list[SampleRequest]:
    lesson, photo = {"id": resources.lesson_id}, {"id": resources.photo_id}
    new_lesson = {"id": create_id(), "photoId": resources.photo_id, "topicId": resources.topic_id}
    step = {"answers": [LEARNER_TEXT], "correctCount": 1, "finishedAt": now}
    turn = {"id": create_id(), "text": LEARNER_TEXT, "finishedAt": now}
    return [
        build_upload(resources.jpeg),
        SampleRequest("GET /photos/{id}", photo, query={"size": "thumbnail"}),
        SampleRequest("GET /lessons", query={"cursor": "", "limit": 20}),
        SampleRequest("PUT /lessons/{id}/steps/{step}", lesson | {"step": 1}, body=step),
        SampleRequest("POST /lessons/{id}/turns", lesson, body=turn),
        SampleRequest("GET /lessons/{id}", lesson),
        SampleRequest("POST /lessons/{id}/cancel", lesson),
        SampleRequest("POST /lessons", body=new_lesson),
    ]


def _build_tutor_requests(resources: SampleResources, now: str) -> list[SampleRequest]:
    description = {"text": LEARNER_TEXT, "finishedAt": now}
    lesson, daily_photo = {"lessonId": resources.lesson_id}, {"dailyId": resources.daily_id}
    thread = {"threadId": resources.thread_id}
    return [
        SampleRequest("GET /daily-photo"),
        SampleRequest("POST /corrections", body={"id": create_id(), **description, **lesson}),
        SampleRequest("POST /corrections", body={"id": create_id(), **description, **daily_photo}),
        SampleRequest("GET /chat", query={"cursor": 10**6, "limit": 30, **thread}),
        SampleRequest("GET /chat", query=lesson),
        SampleRequest("POST /chat", body={"id": create_id(), "text": LEARNER_TEXT, **thread}),
        SampleRequest("POST /chat", body={"id": create_id(), "text": LEARNER_TEXT, **lesson}),
        SampleRequest("GET /chat/threads"),
        SampleRequest("GET /chat/starters"),
        SampleRequest("POST /dictionary/lookup", body={"forms": ["tazas", PRIVATE_WORD]}),
        SampleRequest("GET /voices"),
        SampleRequest("GET /audio", query={"text": LEARNER_TEXT, "voiceId": "lucia"}),
    ]


def _build_word_requests(resources: SampleResources, now: str) -> list[SampleRequest]:
    word = {"id": resources.word_id}
    new_word = {
        "lemma": "gato",
        "partOfSpeech": "noun",
        "article": "el",
        "gender": "masculine",
        "translation": "cat",
        "translationLanguage": "en",
        "example": LEARNER_TEXT,
        "exampleForm": "gato",
        "sourceLessonId": resources.lesson_id,
        "photoId": resources.photo_id,
        "position": {"x": 0.5, "y": 0.5},
        "createdAt": now,
    }
    schedule = {"box": 2, "dueAt": now, "lapseCount": 1, "updatedAt": now}
    practice = {"mode": "flashcards", "correct": 8, "total": 10, "finishedAt": now}
    first_cursor = "00000000-0000-0000-0000-000000000000"
    return [
        SampleRequest("GET /words", query={"cursor": first_cursor, "limit": 500}),
        SampleRequest("PUT /words/{id}", {"id": create_id()}, body=new_word),
        SampleRequest("PUT /words/{id}/translation", word, body={"translation": "mug"}),
        SampleRequest("PUT /words/{id}/schedule", word, body=schedule),
        SampleRequest("PUT /practice-sessions/{id}", {"id": create_id()}, body=practice),
    ]


def _build_topic_requests(resources: SampleResources) -> list[SampleRequest]:
    topic = {"topic_id": resources.topic_id}
    new_topic = {"id": create_id(), "title": "Cooking outdoors", "description": LEARNER_TEXT}
    return [
        SampleRequest("GET /topics"),
        SampleRequest("GET /topics/{topic_id}", topic),
        SampleRequest("POST /topics/{topic_id}/retry", topic),
        SampleRequest("POST /topics", body=new_topic),
    ]
