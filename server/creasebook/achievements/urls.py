from django.urls import path

from creasebook.achievements.views import AchievementListView

urlpatterns = [path("achievements", AchievementListView.as_view())]
