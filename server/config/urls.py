from django.urls import include, path

from creasebook.common.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("creasebook.accounts.urls")),
    path("", include("creasebook.account_deletion.urls")),
    path("", include("creasebook.sharing.urls")),
    path("", include("creasebook.notifications.urls")),
    path("", include("creasebook.games.urls")),
    path("", include("creasebook.sync.urls")),
    path("", include("creasebook.achievements.urls")),
    path("", include("creasebook.exports.urls")),
]

handler400 = "creasebook.common.views.handle_bad_request"
handler404 = "creasebook.common.views.handle_not_found"
handler500 = "creasebook.common.views.handle_server_error"
