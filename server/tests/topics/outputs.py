"""Valid model answers for a custom topic."""


def build_word(lemma):
    return {
        "lemma": lemma,
        "part_of_speech": "noun",
        "article": "la",
        "gender": "feminine",
        "translation": "pan",
        "example": f"Necesito la {lemma}.",
    }


def build_words(lemmas=None):
    lemmas = lemmas or [f"sartén{index}" for index in range(20)]
    return {"spanish_title": "Cocinar en casa", "words": [build_word(lemma) for lemma in lemmas]}


def build_sentences(count):
    return [{"text": f"Frase {index}.", "translation": f"Line {index}."} for index in range(count)]


def build_phrases():
    return {"phrases": build_sentences(8)}


def build_stories():
    story = {"title": {"text": "La cena", "translation": "Dinner"}, "sentences": build_sentences(6)}
    return {"beginner": story, "intermediate": story}
