from ojeada.tutor.matches import locate_matches
from ojeada.tutor.schemas import Assessment
from ojeada.tutor.tasks import AssessmentOutput

POINTS_PER_MATCH = 5


def build_assessment(text: str, output: AssessmentOutput) -> Assessment:
    """Score `text` from the model's `output`. Only matches that the learner is shown count."""
    if not output.is_spanish:
        return Assessment(
            original=text, corrected=text, improved=output.improved, notes=[], score=0
        )
    corrected = output.corrected or text
    notes = locate_matches(text, corrected, output.matches)
    return Assessment(
        original=text,
        corrected=corrected,
        improved=output.improved,
        notes=notes,
        score=max(0, output.score - POINTS_PER_MATCH * len(notes)),
    )
