from ojeada.context import AppContext


async def install_built_in_topics(context: AppContext) -> None:
    """Store the built-in topics. Every worker process calls this at start-up."""
