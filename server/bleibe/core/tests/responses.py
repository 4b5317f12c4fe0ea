def get_result_ids(response):
    return [int(result["id"]) for result in response.json()["results"]]


def get_field_error_codes(response):
    return {name: error["code"] for name, error in response.json()["fieldErrors"].items()}


def get_refusal(response):
    return response.status_code, response.json()["code"]
