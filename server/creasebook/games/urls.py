from rest_framework.routers import SimpleRouter

from creasebook.games.views import GameViewSet, SeasonViewSet, ShotViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("seasons", SeasonViewSet, basename="season")
router.register("games", GameViewSet, basename="game")
router.register("shots", ShotViewSet, basename="shot")

urlpatterns = router.urls
