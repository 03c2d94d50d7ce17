from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlmodel import SQLModel

from dev.seed.daily_photos import PHOTO_DIRECTORY
from ojeada.accounts.jobs import delete_expired_rows
from ojeada.clock import get_current_time
from ojeada.me.jobs import erase_deleted_users
from tests.pipeline.api import (
    generate_lesson,
    post_with_id,
    send_chat,
    submit_description,
    submit_step,
    upload_photo,
)

# Every other table must be filled by use_every_feature, so a new table fails the tests below
# until it is either erased with its learner or listed here.
SHARED_TABLES = {
    "cached_audio",
    "cached_translation",
    "daily_photo",
    "dictionary_entry",
    "operator",
    "operator_session",
    "work_claim",
}


async def use_every_feature(client, learner):
    headers = learner.headers
    await client.post(
        "/me/entitlement", json={"receipt": f"fake:yearly:{uuid4()}"}, headers=headers
    )
    await client.post("/auth/password-reset-code", json={"email": learner.email})
    upload = await upload_photo(
        client, learner, (PHOTO_DIRECTORY / "cafe-espresso.jpg").read_bytes()
    )
    photo_id = upload.json()["id"]
    lesson = await generate_lesson(client, learner, photoId=photo_id)
    await client.get(f"/photos/{photo_id}?size=thumbnail", headers=headers)
    for step in (1, 2, 3):
        await submit_step(client, learner, lesson, step, correct_count=1)
    await submit_description(client, learner, lesson)
    await send_chat(client, learner, lessonId=lesson["id"])
    word = {"lemma": "taza", "partOfSpeech": "noun", "translation": "cup", "photoId": photo_id}
    await client.put(
        f"/words/{uuid4()}", json=word | {"sourceLessonId": lesson["id"]}, headers=headers
    )
    practice = {"mode": "flashcards", "correct": 1, "total": 1, "finishedAt": "2026-06-01T12:00Z"}
    await client.put(f"/practice-sessions/{uuid4()}", json=practice, headers=headers)
    await post_with_id(client, learner, "/topics", title="Cooking at home")


async def read_learner_tables(context):
    async with context.engine.connect() as connection:
        return {
            name: sorted(map(repr, await connection.execute(table.select())))
            for name, table in SQLModel.metadata.tables.items()
            if name not in SHARED_TABLES
        }


def list_media_files(context):
    return {path for path in context.settings.media_directory.rglob("*") if path.is_file()}


async def run_sweeps(context):
    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        await erase_deleted_users(context)
        await delete_expired_rows(context)


async def test_sweep_leaves_no_row_or_file_of_the_learner(client, context, learner):
    await use_every_feature(client, learner)
    tables_before, files_before = await read_learner_tables(context), list_media_files(context)

    await client.delete("/me", headers=learner.headers)
    await run_sweeps(context)

    assert [name for name, rows in tables_before.items() if not rows] == []
    assert [name for name, rows in (await read_learner_tables(context)).items() if rows] == []
    assert (len(files_before), list_media_files(context)) == (2, set())


async def test_sweep_keeps_another_learners_data(client, context, learner, create_learner):
    await use_every_feature(client, await create_learner())
    await use_every_feature(client, learner)
    await client.delete("/me", headers=learner.headers)

    await run_sweeps(context)

    tables = await read_learner_tables(context)
    assert (len(tables["user"]), len(tables["lesson"]), len(tables["saved_word"])) == (1, 1, 1)
    assert len(list_media_files(context)) == 2


async def test_deletion_ends_access_at_once(client, learner):
    await client.delete("/me", headers=learner.headers)

    credentials = {"email": learner.email, "password": learner.password}
    assert (await client.get("/me", headers=learner.headers)).status_code == 401
    assert (await client.post("/auth/session", json=credentials)).status_code == 401


async def test_deletion_sends_a_notice(client, learner, mail_sender):
    await client.delete("/me", headers=learner.headers)

    [notice] = mail_sender.list_mails(learner.email)
    assert "does not cancel" in notice.body


async def test_email_can_register_again_and_survives_the_sweep(client, context, learner):
    await client.delete("/me", headers=learner.headers)
    credentials = {"email": learner.email, "password": learner.password}

    user_id = (await client.post("/auth/account", json=credentials)).json()["userId"]
    await run_sweeps(context)

    assert user_id != str(learner.id)
    assert (await client.post("/auth/session", json=credentials)).json()["userId"] == user_id
