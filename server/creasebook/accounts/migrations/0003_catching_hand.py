from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_emailcode"),
    ]

    operations = [
        migrations.AddField(
            model_name="user",
            name="catching_hand",
            field=models.CharField(choices=[("left", "Left"), ("right", "Right")], db_default="left", default="left"),
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.CheckConstraint(
                condition=models.Q(("catching_hand__in", ["left", "right"])), name="user_catching_hand_valid"
            ),
        ),
    ]
