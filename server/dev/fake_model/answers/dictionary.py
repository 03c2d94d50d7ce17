from dev.fake_model.spanish.lexicon import Sense, find_senses, restore_accents, select_sense
from ojeada.dictionary.tasks import (
    DictionaryInput,
    DictionaryOutput,
    EntryOutput,
    SenseOutput,
    TranslationInput,
    TranslationOutput,
    TranslationSource,
)
from ojeada.enums import NativeLanguage


def build_sense_output(sense: Sense, language: NativeLanguage) -> SenseOutput:
    return SenseOutput(
        lemma=sense.lemma,
        part_of_speech=sense.part_of_speech,
        article=sense.article,
        gender=sense.gender,
        translation=sense.get_translation(language),
    )


def _build_entry(form: str, language: NativeLanguage) -> EntryOutput:
    senses = find_senses(restore_accents(form.lower()))
    return EntryOutput(form=form, senses=[build_sense_output(sense, language) for sense in senses])


def look_up_forms(document: DictionaryInput) -> DictionaryOutput:
    entries = [_build_entry(form, document.native_language) for form in document.forms]
    return DictionaryOutput(entries=entries)


def _translate_source(source: TranslationSource, language: NativeLanguage) -> str:
    sense = select_sense(source.spanish, source.english)
    return sense.french if sense and language is NativeLanguage.FRENCH else source.english


def translate_sources(document: TranslationInput) -> TranslationOutput:
    """Translate words into French. Sentences and other languages keep their English."""
    language = document.native_language
    return TranslationOutput(
        translations=[_translate_source(source, language) for source in document.sources]
    )
