"""The requests that the app makes, for tests that need them as set-up."""

import io
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(color="red", size=(64, 48)):
    return encode_image(Image.new("RGB", size, color))


async def upload_photo(client, learner, data=None):
    files = {"file": ("photo.jpg", build_jpeg() if data is None else data, "image/jpeg")}
    return await client.post("/photos", files=files, headers=learner.headers)


async def upload_photo_id(client, learner):
    return (await upload_photo(client, learner)).json()["id"]


async def post_with_id(client, learner, path, **body):
    return await client.post(path, json={"id": str(uuid4())} | body, headers=learner.headers)


async def get_json(client, learner, path, **params):
    response = await client.get(path, params=params, headers=learner.headers)
    return response.raise_for_status().json()


async def get_quota(client, learner):
    return (await get_json(client, learner, "/me"))["quota"]


async def generate_lesson(client, learner, **body):
    """Return the lesson after its job has ended. Uploads a photo unless `body` is given."""
    body = body or {"photoId": await upload_photo_id(client, learner)}
    response = await post_with_id(client, learner, "/lessons", **body)
    return await get_json(client, learner, f"/lessons/{response.raise_for_status().json()['id']}")


async def submit_step(client, learner, lesson, step, correct_count, **body):
    return await client.put(
        f"/lessons/{lesson['id']}/steps/{step}",
        json={"answers": ["taza"], "correctCount": correct_count} | body,
        headers=learner.headers,
    )


async def submit_description(client, learner, lesson, text="yo tiene un gato", **body):
    return await post_with_id(
        client, learner, "/corrections", lessonId=lesson["id"], text=text, **body
    )


async def submit_turn(client, learner, lesson, text="yo tiene un gato", **body):
    return await post_with_id(client, learner, f"/lessons/{lesson['id']}/turns", text=text, **body)


async def send_chat(client, learner, text="Hola", **body):
    return await post_with_id(client, learner, "/chat", text=text, **body)
