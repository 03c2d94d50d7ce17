def test_catalog_has_every_operation_of_the_openapi_file(app, sample_requests):
    operations = {
        f"{method.upper()} {path}"
        for path, path_item in app.openapi()["paths"].items()
        for method in path_item
    }

    assert {request.operation for request in sample_requests} == operations


async def test_every_sample_request_succeeds(client, resources, sample_requests):
    responses = [await request.send(client, resources.learner) for request in sample_requests]

    assert [(response.url, response.text) for response in responses if response.is_error] == []
