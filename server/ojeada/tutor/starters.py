"""First messages to offer in an empty chat. They need no model call, so they appear at once."""

from ojeada.accounts.models import User
from ojeada.enums import Interest, Level
from ojeada.teaching.learner import Scene
from ojeada.tutor.schemas import ChatStarter

INTEREST_STARTER_COUNT = 3

# Per interest: the label, the message at A1 and A2, and the message from B1.
_INTEREST_STARTERS = {
    Interest.FOOD: (
        "Food",
        "Me gusta la comida. ¿Hablamos de platos típicos?",
        "¿Qué plato debería aprender a cocinar y por qué?",
    ),
    Interest.TRAVEL: (
        "Travel",
        "Quiero viajar. ¿Hablamos de vacaciones?",
        "Ayúdame a planear un viaje de una semana.",
    ),
    Interest.NATURE: (
        "Nature",
        "Me gusta la naturaleza. ¿Hablamos del campo?",
        "¿Qué paisaje del mundo hispano no me puedo perder?",
    ),
    Interest.ANIMALS: (
        "Animals",
        "Me gustan los animales. ¿Hablamos de mascotas?",
        "¿Crees que es buena idea tener un perro en la ciudad?",
    ),
    Interest.MUSIC: (
        "Music",
        "Me gusta la música. ¿Hablamos de canciones?",
        "Recomiéndame música en español para el fin de semana.",
    ),
    Interest.FILM: (
        "Films and series",
        "Me gusta el cine. ¿Hablamos de películas?",
        "Quiero contarte la última película que vi.",
    ),
    Interest.BOOKS: (
        "Books",
        "Me gusta leer. ¿Hablamos de libros?",
        "¿Qué libro en español me recomendarías para mi nivel?",
    ),
    Interest.ART: (
        "Art",
        "Me gusta el arte. ¿Hablamos de museos?",
        "¿Qué hace que un cuadro sea una obra de arte?",
    ),
    Interest.HISTORY: (
        "History",
        "Me gusta la historia. ¿Hablamos de ciudades antiguas?",
        "Cuéntame algo curioso de la historia del español.",
    ),
    Interest.SPORTS: (
        "Sport",
        "Me gusta el deporte. ¿Hablamos de mi deporte favorito?",
        "¿Es mejor hacer deporte en equipo o por tu cuenta?",
    ),
    Interest.TECHNOLOGY: (
        "Technology",
        "Me gusta la tecnología. ¿Hablamos de aplicaciones?",
        "¿Podríamos vivir una semana sin internet?",
    ),
    Interest.FASHION: (
        "Fashion",
        "Me gusta la moda. ¿Hablamos de ropa?",
        "Ayúdame a elegir qué ponerme para una boda.",
    ),
}

_PHOTO_STARTER = ChatStarter(label="Your last photo", text="Quiero hablar de mi última foto.")
_DAY_STARTER = ChatStarter(label="Your day", text="¡Hola! Quiero hablar de mi día.")


def list_chat_starters(user: User, last_photo: Scene | None) -> list[ChatStarter]:
    profile = user.effective_profile
    is_beginner = profile.level in (Level.A1, Level.A2)
    # Rotating by date gives every interest its turn.
    offset = user.local_date.toordinal() % max(1, len(profile.interests))
    interests = profile.interests[offset:] + profile.interests[:offset]
    starters = [_PHOTO_STARTER if last_photo else _DAY_STARTER]
    for interest in interests[:INTEREST_STARTER_COUNT]:
        label, beginner_text, advanced_text = _INTEREST_STARTERS[interest]
        starters.append(
            ChatStarter(label=label, text=beginner_text if is_beginner else advanced_text)
        )
    return starters
