from bleibe.alerts.services import save_search
from bleibe.listings.selectors.filters import SearchFilters


def create_saved_search(user, **filters):
    return save_search(user=user, filters=SearchFilters(**filters))[0]
