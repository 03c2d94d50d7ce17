from tests.pipeline.api import get_json, post_with_id


async def post_topic(client, learner, title="Cooking at home", **body):
    return await post_with_id(client, learner, "/topics", title=title, **body)


async def get_topic(client, learner, topic_id):
    return await get_json(client, learner, f"/topics/{topic_id}")


async def generate_topic(client, learner, **body):
    """Return the topic after its job has ended."""
    response = await post_topic(client, learner, **body)
    return await get_topic(client, learner, response.raise_for_status().json()["id"])
