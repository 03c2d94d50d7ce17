from fastapi import APIRouter

from ojeada.accounts.dependencies import CurrentUser
from ojeada.context import Context, DatabaseSession
from ojeada.dictionary.schemas import LookupRequest, LookupResult
from ojeada.dictionary.service import look_up_forms
from ojeada.llm.client import get_model_client

router = APIRouter(tags=["dictionary"])


@router.post("/dictionary/lookup")
async def look_up_words(
    body: LookupRequest, context: Context, session: DatabaseSession, user: CurrentUser
) -> LookupResult:
    return await look_up_forms(session, get_model_client(context), user, body.forms)
