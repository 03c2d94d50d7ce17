import re

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.dictionary.models import DictionaryEntry
from ojeada.dictionary.schemas import LookupEntry, LookupResult
from ojeada.dictionary.tasks import DICTIONARY_TASK, DictionaryInput, DictionaryOutput
from ojeada.llm.batches import generate_batches, split_batches
from ojeada.llm.client import ModelClient
from ojeada.quotas.budgets import spend_model_calls
from ojeada.text import normalize_line

BATCH_SIZE = 15

# A word or a term of up to three words ("tarjeta de crédito"). Anything longer could be a
# learner's sentence or an instruction to the model, and must stay out of the shared cache.
_DEFINABLE_FORM = re.compile(r"[a-zà-öø-ÿ]+(?:[ '-][a-zà-öø-ÿ]+){0,2}")


def normalize_form(form: str) -> str:
    return normalize_line(form).lower()


async def look_up_forms(
    session: AsyncSession, model: ModelClient, user: User, requested_forms: list[str]
) -> LookupResult:
    """Define `requested_forms` in the learner's language, asking the model for uncached ones.

    Raises a ModelError only if the model failed and no form could be defined.
    """
    language = user.effective_profile.native_language
    forms = list(dict.fromkeys(map(normalize_form, requested_forms)))
    definable_forms = [form for form in forms if _DEFINABLE_FORM.fullmatch(form)]
    cached_entries = await session.exec(
        select(DictionaryEntry.form, DictionaryEntry.senses).where(
            DictionaryEntry.language == language, col(DictionaryEntry.form).in_(definable_forms)
        )
    )
    senses_by_form = dict(cached_entries.all())

    if uncached_forms := [form for form in definable_forms if form not in senses_by_form]:
        documents = [
            DictionaryInput(native_language=language, forms=batch)
            for batch in split_batches(uncached_forms, BATCH_SIZE)
        ]
        await spend_model_calls(session, user, len(documents))
        answers, error = await generate_batches(model, DICTIONARY_TASK, documents)
        senses_by_form |= {
            entry.form: entry.senses for entry in await _store_entries(session, answers)
        }
        if error and not senses_by_form:
            raise error

    senses_by_form |= {form: [] for form in set(forms) - set(definable_forms)}
    entries = [
        LookupEntry.model_validate({"form": form, "senses": senses_by_form[form]})
        for form in forms
        if form in senses_by_form
    ]
    return LookupResult(language=language, entries=entries)


async def _store_entries(
    session: AsyncSession, answers: list[tuple[DictionaryInput, DictionaryOutput]]
) -> list[DictionaryEntry]:
    entries = [
        DictionaryEntry(
            language=document.native_language,
            form=normalize_form(entry.form),
            senses=[sense.model_dump(mode="json") for sense in entry.senses],
        )
        for document, output in answers
        for entry in output.entries
        if normalize_form(entry.form) in document.forms
    ]
    if entries:
        # A fixed insertion order keeps concurrent lookups of the same forms from deadlocking.
        rows = [entry.model_dump() for entry in sorted(entries, key=lambda entry: entry.form)]
        await session.exec(insert(DictionaryEntry).values(rows).on_conflict_do_nothing())
        await session.commit()
    return entries
