"""Factories of valid model answers, as the JSON that a model would send."""


def build_object(**overrides):
    return {
        "lemma": "taza",
        "article": "la",
        "gender": "feminine",
        "translation": "cup",
        "example": "La taza es roja.",
        "position": {"x": 0.3, "y": 0.4},
    } | overrides


def build_analysis(**overrides):
    return {
        "status": "ok",
        "title": "Un café",
        "description": "Hay una taza roja sobre una mesa.",
        "objects": [build_object(), build_object(lemma="mesa", translation="table")],
    } | overrides


def build_gap_item(**overrides):
    return {
        "sentence": "Bebo café en una ___.",
        "answers": ["taza"],
        "distractors": ["mesa", "ventana"],
        "hint": "cup",
        "translation": "I drink coffee from a cup.",
    } | overrides


def build_gap_fill(**overrides):
    return {"items": [build_gap_item()] * 4} | overrides


def build_question(**overrides):
    return {
        "question": "¿Qué bebe Ana?",
        "answer": "Café",
        "distractors": ["Té", "Agua"],
    } | overrides


def build_reading(**overrides):
    return {
        "title": "El café de Ana",
        "text": "Ana bebe café en una taza roja. " * 10,
        "questions": [build_question()] * 3,
    } | overrides


def build_sentence(**overrides):
    return {
        "sentence": "El café todavía está caliente.",
        "other_orders": ["Todavía está caliente el café."],
        "translation": "The coffee is still hot.",
        "tip_title": "Estar for states",
        "tip": "The coffee will cool down, so it takes está.",
    } | overrides


def build_utterance(**overrides):
    return {
        "text": "¿Cómo tomas el café?",
        "translation": "How do you take your coffee?",
        "starters": ["Lo tomo…", "Prefiero…"],
    } | overrides


def build_speaking(**overrides):
    return {
        "sentences": [build_sentence()] * 3,
        "describe": build_utterance(text="Describe la foto."),
        "opener": build_utterance(),
    } | overrides


def build_match(original="tiene", replacement="tengo", message="With yo, use tengo."):
    return {"original": original, "replacement": replacement, "message": message}


def build_assessment(**overrides):
    return {
        "is_spanish": True,
        "corrected": "Yo tengo un gato.",
        "matches": [build_match()],
        "improved": "Tengo un gato en casa.",
        "score": 80,
    } | overrides


def build_correction(**overrides):
    return build_assessment(feedback="A clear sentence.") | overrides


def build_turn(**overrides):
    return build_assessment(reply=build_utterance(text="¿Cómo se llama?")) | overrides


def build_chat(**overrides):
    return {"better_version": None, "reply": build_utterance()} | overrides


def build_dictionary(document):
    sense = {"part_of_speech": "noun", "article": "la", "gender": "feminine"}
    language = document["native_language"]
    return {
        "entries": [
            {"form": form, "senses": [sense | {"lemma": form, "translation": f"{language}:{form}"}]}
            for form in document["forms"]
        ]
    }


def build_translation(document):
    language = document["native_language"]
    return {"translations": [f"{language}:{source['english']}" for source in document["sources"]]}


DEFAULT_OUTPUTS = {
    "PhotoAnalysisOutput": lambda _: build_analysis(),
    "GapFillOutput": lambda _: build_gap_fill(),
    "ReadingOutput": lambda _: build_reading(),
    "SpeakingOutput": lambda _: build_speaking(),
    "CorrectionOutput": lambda _: build_correction(),
    "TurnOutput": lambda _: build_turn(),
    "ChatOutput": lambda _: build_chat(),
    "DictionaryOutput": build_dictionary,
    "TranslationOutput": build_translation,
}
