import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlmodel import update

from ojeada.accounts.models import Profile, User
from ojeada.clock import get_current_time
from ojeada.enums import Interest
from ojeada.lessons.models import Lesson
from ojeada.tutor.chat import HISTORY_WINDOW_SIZE
from ojeada.tutor.starters import list_chat_starters
from tests.pipeline.api import generate_lesson, get_json, get_quota, send_chat
from tests.pipeline.outputs import build_chat

CHAT = "ChatOutput"


async def count_remaining_messages(client, learner):
    return (await get_quota(client, learner))["remainingChatMessageCount"]


def list_learner_texts(page):
    return [message["text"] for message in page["messages"] if message["role"] == "learner"]


async def test_message_gets_a_reply_and_a_better_version(client, learner, model):
    model.queue_answers(CHAT, build_chat(better_version="Tengo un gato 🐈."))

    exchange = (await send_chat(client, learner, "yo tiene un gato 🐈")).json()

    assert exchange["message"]["betterVersion"] == "Tengo un gato 🐈."
    assert exchange["reply"]["translation"] == "How do you take your coffee?"
    page = await get_json(client, learner, "/chat")
    assert page["messages"] == [exchange["reply"], exchange["message"]]


async def test_better_version_equal_to_the_message_is_omitted(client, learner, model):
    model.queue_answers(CHAT, build_chat(better_version="Hola"))

    assert (await send_chat(client, learner, "Hola")).json()["message"]["betterVersion"] is None


async def test_answer_may_omit_its_null_better_version(client, learner, model):
    model.queue_answers(CHAT, {"reply": build_chat()["reply"]})

    await send_chat(client, learner)

    assert model.count_requests(CHAT) == 1


async def test_eleventh_message_is_refused_under_concurrency(client, learner):
    responses = await asyncio.gather(*(send_chat(client, learner) for _ in range(15)))

    assert Counter(response.status_code for response in responses) == {200: 10, 402: 5}
    assert len(list_learner_texts(await get_json(client, learner, "/chat"))) == 10


async def test_limit_resets_on_the_next_local_day(client, learner):
    for _ in range(10):
        await send_chat(client, learner)

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        assert (await send_chat(client, learner)).status_code == 200


async def test_message_with_no_reply_is_not_counted_or_stored(client, learner, model):
    model.fail_next_call(CHAT)

    response = await send_chat(client, learner)

    assert response.status_code == 502
    assert await count_remaining_messages(client, learner) == 10
    assert (await get_json(client, learner, "/chat"))["messages"] == []


async def test_message_of_a_killed_worker_is_not_counted(client, learner, model):
    gate = model.hold_requests(CHAT)
    request = asyncio.create_task(send_chat(client, learner))
    await gate.wait_for_requests()

    request.cancel()

    assert await count_remaining_messages(client, learner) == 10


async def test_message_past_the_limit_makes_no_model_call(client, learner, model):
    for _ in range(11):
        await send_chat(client, learner)

    assert model.count_requests(CHAT) == 10


async def test_retried_message_is_answered_and_counted_once(client, learner, model):
    message_id = str(uuid4())

    first, second = [await send_chat(client, learner, id=message_id) for _ in range(2)]

    assert first.json() == second.json()
    assert model.count_requests(CHAT) == 1
    assert await count_remaining_messages(client, learner) == 9


async def test_message_is_counted_once_when_one_concurrent_attempt_fails(client, learner, model):
    message_id = str(uuid4())
    gate = model.hold_requests(CHAT)
    model.queue_answers(CHAT, {}, build_chat(), {})
    attempts = asyncio.gather(*(send_chat(client, learner, id=message_id) for _ in range(2)))
    await gate.wait_for_requests(2)
    gate.open()
    await attempts

    assert list_learner_texts(await get_json(client, learner, "/chat")) == ["Hola"]
    assert await count_remaining_messages(client, learner) == 9


async def test_model_gets_a_bounded_window_of_history(client, premium_learner, model):
    for number in range(12):
        await send_chat(client, premium_learner, f"mensaje {number}")

    history = model.get_last_document(CHAT)["history"]
    assert len(history) == HISTORY_WINDOW_SIZE
    assert history[-2] == {"role": "learner", "text": "mensaje 10"}


async def test_history_is_paged_newest_first(client, learner):
    for text in ["uno", "dos", "tres"]:
        await send_chat(client, learner, text)

    first = await get_json(client, learner, "/chat", limit=4)
    second = await get_json(client, learner, "/chat", limit=4, cursor=first["nextCursor"])

    assert [list_learner_texts(first), list_learner_texts(second)] == [["tres", "dos"], ["uno"]]
    assert second["nextCursor"] is None


async def test_unused_thread_id_starts_a_new_conversation(client, learner, model):
    await send_chat(client, learner, "antes")

    await send_chat(client, learner, "ahora", threadId=str(uuid4()))

    assert model.get_last_document(CHAT)["history"] == []
    assert list_learner_texts(await get_json(client, learner, "/chat")) == ["ahora"]
    threads = await get_json(client, learner, "/chat/threads")
    assert [thread["title"] for thread in threads] == ["ahora", "antes"]


async def test_tutor_knows_the_lesson_for_the_whole_thread(client, learner, model):
    lesson = await generate_lesson(client, learner)
    exchange = (await send_chat(client, learner, lessonId=lesson["id"])).json()

    await send_chat(client, learner, threadId=exchange["threadId"])

    chat_lesson = model.get_last_document(CHAT)["lesson"]
    assert chat_lesson["current_step"] == "gap_fill"
    assert chat_lesson["material"][0] == "Bebo café en una ___."


@pytest.mark.parametrize(
    ("step", "expected_text"),
    [
        (2, "¿Qué bebe Ana?"),
        (3, "El café todavía está caliente."),
        (4, "Describe la foto."),
        (5, "¿Cómo tomas el café?"),
    ],
)
async def test_tutor_sees_the_current_step(client, learner, model, session, step, expected_text):
    lesson = await generate_lesson(client, learner)
    await session.exec(update(Lesson).values(current_step=step))
    await session.commit()

    await send_chat(client, learner, lessonId=lesson["id"])

    assert expected_text in model.get_last_document(CHAT)["lesson"]["material"]


async def test_lesson_chat_is_separate_from_the_free_conversation(client, learner):
    lesson = await generate_lesson(client, learner)
    await send_chat(client, learner, "libre")
    await send_chat(client, learner, "lección", lessonId=lesson["id"])

    free_page = await get_json(client, learner, "/chat")
    lesson_page = await get_json(client, learner, "/chat", lessonId=lesson["id"])

    assert [list_learner_texts(free_page), list_learner_texts(lesson_page)] == [
        ["libre"],
        ["lección"],
    ]


async def test_deleting_a_lesson_erases_its_chat(client, learner):
    lesson = await generate_lesson(client, learner)
    await send_chat(client, learner, "libre")
    await send_chat(client, learner, "lección", lessonId=lesson["id"])

    await client.delete(f"/lessons/{lesson['id']}", headers=learner.headers)

    threads = await get_json(client, learner, "/chat/threads")
    assert [thread["title"] for thread in threads] == ["libre"]


async def test_deleting_the_lesson_during_the_reply_is_a_conflict(client, learner, model, caplog):
    lesson = await generate_lesson(client, learner)
    gate = model.hold_requests(CHAT)
    request = asyncio.create_task(send_chat(client, learner, lessonId=lesson["id"]))
    await gate.wait_for_requests()

    await client.delete(f"/lessons/{lesson['id']}", headers=learner.headers)
    gate.open()

    assert (await request).status_code == 409
    assert "chat_thread_lesson_id_fkey" in caplog.text
    assert "DETAIL" not in caplog.text


async def test_another_learner_cannot_reach_a_conversation(client, learner, premium_learner):
    exchange = (await send_chat(client, learner)).json()
    thread = {"threadId": exchange["threadId"]}

    responses = [
        await client.get("/chat", params=thread, headers=premium_learner.headers),
        await send_chat(client, premium_learner, **thread),
        await send_chat(client, premium_learner, id=exchange["message"]["id"]),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_starters_come_from_the_last_photo_and_the_interests(client, learner, model):
    await generate_lesson(client, learner)

    starters = await get_json(client, learner, "/chat/starters")
    await send_chat(client, learner, starters[0]["text"])

    assert {starter["label"] for starter in starters} == {"Your last photo", "Food", "Nature"}
    assert model.get_last_document(CHAT)["last_photo"]["title"] == "Un café"


def test_every_interest_has_its_own_starter():
    users = [User(profile=Profile(interests=[interest])) for interest in Interest]

    texts = {list_chat_starters(user, last_photo=None)[-1].text for user in users}

    assert len(texts) == len(Interest)
