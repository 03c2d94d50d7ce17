from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ojeada.accounts.dependencies import CurrentUser
from ojeada.context import DatabaseSession
from ojeada.vocabulary import queries, service
from ojeada.vocabulary.models import SavedWord
from ojeada.vocabulary.schemas import (
    FinishedPractice,
    NewWord,
    ScheduleUpdate,
    TranslationUpdate,
    Word,
    WordPage,
)

router = APIRouter(tags=["vocabulary"])


async def commit_word(session: DatabaseSession, word: SavedWord) -> Word:
    # A query after the commit would check out a second connection.
    response = await queries.serialize_word(session, word)
    await session.commit()
    return response


@router.get("/words")
async def list_words(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=1000)] = 500,
) -> WordPage:
    """List saved words in order of id. Pass `nextCursor` as `cursor` for the next page."""
    return await queries.list_words(session, user, cursor, limit)


@router.put("/words/{id}")
async def save_word(
    id: UUID, new_word: NewWord, session: DatabaseSession, user: CurrentUser
) -> Word:
    """Save a word. If it is already saved, under any id, return it unchanged."""
    word = await service.save_word(session, user, id, new_word)
    return await commit_word(session, word)


@router.put("/words/{id}/translation")
async def update_word_translation(
    id: UUID, update: TranslationUpdate, session: DatabaseSession, user: CurrentUser
) -> Word:
    word = await service.update_translation(session, user, id, update.translation)
    return await commit_word(session, word)


@router.put("/words/{id}/schedule")
async def update_word_schedule(
    id: UUID, update: ScheduleUpdate, session: DatabaseSession, user: CurrentUser
) -> Word:
    """Return the word with whichever schedule has the latest `updatedAt`."""
    word = await service.update_schedule(session, user, id, update)
    return await commit_word(session, word)


@router.delete("/words/{id}", status_code=204)
async def delete_word(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_word(session, user, id)
    await session.commit()


@router.put("/practice-sessions/{id}", status_code=204)
async def record_practice_session(
    id: UUID, practice: FinishedPractice, session: DatabaseSession, user: CurrentUser
) -> None:
    await service.record_practice_session(session, user, id, practice)
    await session.commit()
